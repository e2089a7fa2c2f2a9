// PLACEHOLDER(plans)
export type TextRecognizer = object;
