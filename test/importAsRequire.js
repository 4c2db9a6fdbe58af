// A Babel plugin for Jest, which can't run `import()` in CommonJS. This flag has Babel's module
// transform turn it into a `require` inside a promise.
module.exports = ({ version }) => ({
  pre() {
    this.file.set('@babel/plugin-proposal-dynamic-import', version);
  },
});
