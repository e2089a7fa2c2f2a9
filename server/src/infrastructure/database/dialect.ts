import {
  CamelCasePlugin,
  ColumnNode,
  PostgresDialect,
  PostgresQueryCompiler,
  ReferenceNode,
  ValueNode,
  type BinaryOperationNode,
  type KyselyPlugin,
  type OperationNode,
  type QueryCompiler,
} from 'kysely';

/** Enum columns that appear in the condition of a partial index. */
const INDEX_CONDITION_COLUMNS = ['status', 'role'];

const identifiersByName = new Map<string, string>();

export function convertToSnakeCase(name: string): string {
  return name.replace(/(?<=[^A-Z])[A-Z]/g, '_$&').toLowerCase();
}

function isIndexConditionColumn(node: OperationNode): boolean {
  return (
    ReferenceNode.is(node) &&
    ColumnNode.is(node.column) &&
    INDEX_CONDITION_COLUMNS.includes(node.column.column.name)
  );
}

class SnakeCaseCompiler extends PostgresQueryCompiler {
  /** `CamelCasePlugin` gives the same text, but copies the whole syntax tree of each query. */
  protected override sanitizeIdentifier(name: string): string {
    let identifier = identifiersByName.get(name);
    if (identifier === undefined) {
      identifier = super.sanitizeIdentifier(convertToSnakeCase(name));
      identifiersByName.set(name, identifier);
    }
    return identifier;
  }

  /** A cached plan can use a partial index only if the compared value is a literal. */
  protected override visitBinaryOperation(node: BinaryOperationNode): void {
    const { leftOperand, rightOperand } = node;
    const isLiteral =
      ValueNode.is(rightOperand) &&
      (typeof rightOperand.value === 'boolean' ||
        (typeof rightOperand.value === 'string' && isIndexConditionColumn(leftOperand)));
    super.visitBinaryOperation(
      isLiteral ? { ...node, rightOperand: ValueNode.createImmediate(rightOperand.value) } : node,
    );
  }
}

/** Writes camelCase identifiers in snake_case. `createCamelCaseResultPlugin` does the reverse. */
export class SnakeCaseDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseCompiler();
  }
}

export function createCamelCaseResultPlugin(): KyselyPlugin {
  const plugin = new CamelCasePlugin({ maintainNestedObjectKeys: true });
  return {
    transformQuery: ({ node }) => node,
    transformResult: (result) => plugin.transformResult(result),
  };
}
