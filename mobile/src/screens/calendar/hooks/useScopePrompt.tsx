import { useState, type ReactElement } from 'react';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import type { IconName } from '../../../theme';
import type { Scope } from '../rules/eventEdit';

const SCOPE_OPTIONS: Record<Scope, { title: string; icon: IconName }> = {
  this: { title: 'Only this event', icon: 'calendar' },
  following: { title: 'This and following events', icon: 'chevrons-right' },
  all: { title: 'All events', icon: 'repeat' },
};

interface ScopeRequest {
  scopes: readonly Scope[];
  resolve: (scope: Scope | null) => void;
}

interface ScopePrompt {
  /** Resolves to null if the sheet is dismissed. */
  requestScope: (scopes: readonly Scope[]) => Promise<Scope | null>;
  /** The caller renders it. */
  scopeSheet: ReactElement | null;
}

export function useScopePrompt(action: 'save' | 'delete'): ScopePrompt {
  const [request, setRequest] = useState<ScopeRequest | null>(null);

  function resolveRequest(scope: Scope | null): void {
    setRequest(null);
    request?.resolve(scope);
  }

  return {
    requestScope: (scopes) => new Promise((resolve) => setRequest({ scopes, resolve })),
    scopeSheet: request && (
      <Sheet
        title={action === 'save' ? 'Save changes for' : 'Delete repeating event'}
        onClose={() => resolveRequest(null)}
      >
        <Card divided>
          {request.scopes.map((scope) => (
            <Row
              key={scope}
              {...SCOPE_OPTIONS[scope]}
              tone={action === 'delete' ? 'danger' : undefined}
              onPress={() => resolveRequest(scope)}
            />
          ))}
        </Card>
      </Sheet>
    ),
  };
}
