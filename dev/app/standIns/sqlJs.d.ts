declare module 'sql.js/dist/sql-wasm-browser.wasm' {
  const url: string;
  export default url;
}
