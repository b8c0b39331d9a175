export default async function payerPageRoutes() {}
