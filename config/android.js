module.exports = { settings: { package: 'app.doorstep.checklist' }, plugins: [] };
