// Screen tests assert on roles and text, so the stylesheet is not compiled.
module.exports = { process: () => ({ code: '' }) };
