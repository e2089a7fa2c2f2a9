import type { TestUser } from '../../support/testUser';
import { getDefinitionName, type Definition, type RawInput } from './rawRequests';
import type { Scenario } from './scenario';

export type Role = 'anonymous' | keyof Scenario['users'];

export const AUTHOR: Role[] = ['author'];
export const CREW: Role[] = ['member', 'owner', 'author'];
export const SIGNED_IN: Role[] = ['nonMember', 'formerMember', ...CREW];
export const ALL_ROLES: Role[] = ['anonymous', ...SIGNED_IN];

interface CaseOptions {
  /** Distinguishes several cases of one route. */
  variant?: string;
  /** The request consumes its target, which is therefore restored for each allowed role. */
  isSingleUse?: boolean;
  /** By default 404, or 403 for a user in the crew. */
  refusalStatus?: number;
}

/** A valid request, with the roles for which it succeeds. */
export interface RequestCase extends CaseOptions {
  title: string;
  definition: Definition;
  allowedRoles: Role[];
  buildInput: (scenario: Scenario, actor: TestUser) => RawInput | Promise<RawInput>;
}

export function defineCase(
  definition: Definition,
  allowedRoles: Role[],
  buildInput: RequestCase['buildInput'] = () => ({}),
  options: CaseOptions = {},
): RequestCase {
  const title = [getDefinitionName(definition), options.variant].filter(Boolean).join(' with ');
  return { title, definition, allowedRoles, buildInput, ...options };
}
