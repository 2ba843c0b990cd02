import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { clamp } from '@/utils/math';
import { Logo } from '../root/Logo';
import { PrivacyStatement } from '../settings/PrivacyStatement';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { ScrollScreen } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';

/** Height of everything but the logo, which takes what is left. */
const CONTENT_HEIGHT = 600;

export function WelcomeStep({ onContinue }: { onContinue: () => void }): ReactNode {
  const { height } = useSafeAreaFrame();
  return (
    <ScrollScreen
      footer={
        <View>
          <Button label="Get started" onPress={onContinue} />
          <TextButton
            label="Restore from export"
            tone="secondary"
            onPress={() => router.navigate('/restore')}
          />
        </View>
      }
    >
      <View className="grow justify-center">
        <Logo height={clamp(height - CONTENT_HEIGHT, 96, 240)} />
      </View>
      <Header overline="Welcome to Farstride" title={'Run anywhere.\nStay private.'} />
      <PrivacyStatement />
    </ScrollScreen>
  );
}
