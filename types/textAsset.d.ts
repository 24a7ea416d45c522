/** Metro ships a text file as an asset, and its import is the asset's handle. */
declare module '*.txt' {
  const asset: number;
  export default asset;
}
