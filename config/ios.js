module.exports = { settings: { bundleIdentifier: 'app.doorstep.checklist' }, plugins: [] };
