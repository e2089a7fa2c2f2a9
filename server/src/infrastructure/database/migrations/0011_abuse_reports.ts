// PLACEHOLDER(accounts)
export default /* sql */ `SELECT 1`;
