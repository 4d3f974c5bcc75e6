import {Component, type ContextType, type ReactNode} from 'react';
import {AppReactContext} from '../Hooks/useAppContext';
import {CrashScreen} from './CrashScreen';

interface Props {
  children: ReactNode;
}

interface State {
  hasFailed: boolean;
}

/** Restarting mounts the screens again. The stores, and so the unsent taps, live outside them. */
export class ErrorBoundary extends Component<Props, State> {
  static contextType = AppReactContext;
  state = {hasFailed: false};

  static getDerivedStateFromError(): State {
    return {hasFailed: true};
  }

  componentDidCatch(error: unknown) {
    const context = this.context as ContextType<typeof AppReactContext>;
    context?.services.crashReporter.reportError(error);
  }

  render() {
    return this.state.hasFailed ? (
      <CrashScreen onRestart={() => this.setState({hasFailed: false})} />
    ) : (
      this.props.children
    );
  }
}
