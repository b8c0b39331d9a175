const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

/** The id in pasted text, such as a request's link. Undefined if it has none. */
export const idIn = text => UUID.exec(text.toLowerCase())?.[0];
