import {
  CamelCasePlugin,
  PostgresDialect,
  PostgresQueryCompiler,
  type PluginTransformQueryArgs,
  type QueryCompiler,
  type RootOperationNode,
} from 'kysely';

// Code uses camelCase and the schema snake_case. CamelCasePlugin alone converts a query by copying its whole syntax
// tree, which costs as much as building it. Here the compiler converts each identifier as it writes it.

export class CamelCaseResultPlugin extends CamelCasePlugin {
  override transformQuery({ node }: PluginTransformQueryArgs): RootOperationNode {
    return node;
  }

  convertToSnakeCase(identifier: string): string {
    return this.snakeCase(identifier);
  }
}

const naming = new CamelCaseResultPlugin();

class SnakeCaseQueryCompiler extends PostgresQueryCompiler {
  protected override sanitizeIdentifier(identifier: string): string {
    return super.sanitizeIdentifier(naming.convertToSnakeCase(identifier));
  }
}

export class SnakeCasePostgresDialect extends PostgresDialect {
  override createQueryCompiler(): QueryCompiler {
    return new SnakeCaseQueryCompiler();
  }
}
