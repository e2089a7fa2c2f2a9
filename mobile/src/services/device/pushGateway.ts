// PLACEHOLDER(chat)
export type PushGateway = object;
