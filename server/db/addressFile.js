import path from 'node:path';

/** Holds the address of the server that has this embedded database open, for the operator's command. */
export const addressFileIn = dataDir => path.join(dataDir, 'server.address');
