declare module '*.wasm' {
  /** A Metro asset reference. */
  const asset: number;
  export default asset;
}
