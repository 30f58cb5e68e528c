import { Component } from 'react';
import { Translation } from 'react-i18next';

import { FailureNotice } from './FailureNotice';

/** Catches render errors. Restart mounts its children afresh. */
export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <Translation>
        {(t) => (
          <FailureNotice
            title={t('crash.title')}
            message={t('crash.body')}
            actionLabel={t('crash.restart')}
            onAction={() => this.setState({ hasCrashed: false })}
          />
        )}
      </Translation>
    );
  }
}
