/** The web pages about an account. */
export default async function accountPages() {}
