// PLACEHOLDER(chat)
export default /* sql */ `SELECT 1`;
