// PLACEHOLDER(weekly)
export default /* sql */ `SELECT 1`;
