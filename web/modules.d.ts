// vite/client is not loaded, because its image types conflict with React Native's.
declare module '*?url' {
  const url: string;
  export default url;
}

declare module 'subset-font' {
  export default function subsetFont(
    font: Buffer,
    text: string,
    options: {targetFormat: 'woff2'},
  ): Promise<Buffer>;
}
