export interface Instructions {
  /** Three or four sentences. */
  steps: readonly string[];
  /** Continues "Watch for:", and ends with the remedy. */
  mistake: string;
}

export type InstructionTable = Readonly<Record<string, Instructions>>;
