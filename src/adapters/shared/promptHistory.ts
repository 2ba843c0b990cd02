import AsyncStorage from '@react-native-async-storage/async-storage';

/** The permissions whose library cannot distinguish "never requested" from "denied". */
type PromptName = 'bluetooth' | 'healthConnect' | 'notifications';

const KEY_PREFIX = 'farstride.prompt.';

export async function recordPrompt(name: PromptName): Promise<void> {
  await AsyncStorage.setItem(KEY_PREFIX + name, 'shown');
}

export async function hasShownPrompt(name: PromptName): Promise<boolean> {
  return (await AsyncStorage.getItem(KEY_PREFIX + name)) !== null;
}

/** Returns the status of a permission that is known not to be granted. */
export async function getUngrantedStatus(name: PromptName): Promise<'denied' | 'undetermined'> {
  return (await hasShownPrompt(name)) ? 'denied' : 'undetermined';
}
