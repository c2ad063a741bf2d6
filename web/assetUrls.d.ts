// vite/client is not loaded, because its image types conflict with React Native's.
declare module '*?url' {
  const url: string;
  export default url;
}
