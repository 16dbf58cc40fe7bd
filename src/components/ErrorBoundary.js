import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {MessageScreen} from './MessageScreen.js';
import {Notice} from './Notice.js';

function Crashed({notice, onRetry}) {
  const {t} = useTranslation();
  const retry = {label: t('common.retry'), onPress: onRetry};
  if (notice) {
    return <Notice tone="caution" icon="wrench-outline" text={notice} action={retry} />;
  }
  return <MessageScreen icon="wrench-outline" title={t('crash.title')} text={t('crash.text')} action={retry} />;
}

/**
 * Keeps a fault in one tool from taking down the rest. React offers this only to classes.
 * `unseen` is for background work, which has no screen to put a message on.
 * `notice` is for one part of a screen, and is the text to show in its place.
 */
export class ErrorBoundary extends Component {
  state = {hasCrashed: false};

  static getDerivedStateFromError() {
    return {hasCrashed: true};
  }

  componentDidCatch(error) {
    this.props.onCrash?.(error);
  }

  render() {
    if (!this.state.hasCrashed) {
      return this.props.children;
    }
    return (
      !this.props.unseen && <Crashed notice={this.props.notice} onRetry={() => this.setState({hasCrashed: false})} />
    );
  }
}
