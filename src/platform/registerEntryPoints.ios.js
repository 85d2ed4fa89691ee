// The widgets and intents run src/extensionEntry.js, so the app is this runtime's only entry point.
export { registerAppRoot as registerEntryPoints } from './registerAppRoot';
