/** Processes one input and returns its JSON output, or throws when the input is rejected. */
export type InspectTask = () => object | Promise<object>;
