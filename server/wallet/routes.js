export default async function walletRoutes() {}
