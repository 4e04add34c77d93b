declare module '*.bin' {
  const assetId: number;
  export default assetId;
}
