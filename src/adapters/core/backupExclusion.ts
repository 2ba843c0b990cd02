/** Android excludes the app's data through its manifest, so nothing is needed at run time. */
export async function excludeDataFromBackup(): Promise<void> {}
