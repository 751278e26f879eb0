// The Functions emulator's entry point. A function that is exported here by name, built with a stand-in, takes
// precedence over the production export of the same name.
export * from '../../functions/src/index';
