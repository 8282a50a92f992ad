// This build embeds its WebAssembly, so neither Metro nor jest has to serve a second file.
declare module 'sql.js/dist/sql-wasm-inline.js' {
  export { default } from 'sql.js';
}
