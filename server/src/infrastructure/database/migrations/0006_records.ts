// PLACEHOLDER(records)
export default /* sql */ `SELECT 1`;
