// PLACEHOLDER(cards)
export default /* sql */ `SELECT 1`;
