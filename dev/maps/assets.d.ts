declare module '*.pbf' {
  const assetId: number;
  export default assetId;
}
