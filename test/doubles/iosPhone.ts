import { Phone } from './phone';

const DEFAULT_COMMANDS = 'play pause nextTrack previousTrack skipForward skipBackward seekTo';

/** iOS as react-native-audio-api 0.13.6 drives it, faults included. */
export class IosPhone extends Phone {
  category = 'soloAmbient';
  isOutputRunning = false;
  private wantedCategory = 'playback';
  /** The library's own note of whether the session is active, which it trusts over the system. */
  private believesActive = false;
  private observesInterruptions = false;
  private wasOutputInterrupted = false;
  private hasShownCard = false;

  audioManager = {
    setAudioSessionOptions: ({ iosCategory }) => {
      this.wantedCategory = iosCategory;
    },
    setAudioSessionActivity: (isActive) =>
      this.native(() => (isActive ? this.activate() : this.deactivate())),
    observeAudioInterruptions: (isObserved) => {
      this.observesInterruptions = Boolean(isObserved);
    },
    addSystemEventListener: this.listen,
  };

  nativeModule = {
    setHeadsetToggleEnabled: (isEnabled) => this.native(() => this.setControl('toggle', isEnabled)),
    addListener: this.listen,
  };

  startCall() {
    this.isInCall = true;
    this.startOtherApp();
  }

  endCall({ unreported = false } = {}) {
    this.isInCall = false;
    if (unreported) return;
    if (this.observesInterruptions) {
      this.events.emit('interruption', { type: 'ended', shouldResume: true });
    } else if (this.wasOutputInterrupted) {
      this.isOutputRunning = true;
    }
  }

  /** No event follows when that app has finished. */
  startOtherApp() {
    this.holdsAudio = this.believesActive = false;
    this.wasOutputInterrupted = this.isOutputRunning;
    this.isOutputRunning = false;
    if (this.observesInterruptions) {
      this.events.emit('interruption', { type: 'began', shouldResume: false });
    }
  }

  /** iOS ducks without a word. */
  chime() {}

  /** What expo-audio's recorder leaves behind. */
  record() {
    this.category = 'playAndRecord';
    this.events.emit('routeChange', { reason: 'CategoryChange' });
  }

  plugIn() {
    this.changeRoute('NewDeviceAvailable');
  }

  unplug() {
    this.changeRoute('OldDeviceUnavailable');
  }

  pressHeadsetButton() {
    if (this.controls.has('toggle')) this.events.emit('onHeadsetToggled');
  }

  protected showCard({ title, artist, artwork, speed }) {
    if (!this.hasShownCard) DEFAULT_COMMANDS.split(' ').forEach((name) => this.controls.add(name));
    this.hasShownCard = true;
    this.card = {
      ...this.card,
      ...(title !== undefined && { title, artist }),
      ...(speed !== undefined && { isPlaying: speed > 0 }),
      ...(/^(https?:\/)?\//.test(artwork?.uri) && { artwork: artwork.uri }),
    };
  }

  protected hideCard() {
    if (!this.hasShownCard) throw new Error('Failed to hide notification');
    this.card = null;
  }

  private changeRoute(reason) {
    this.events.emit('routeChange', { reason });
    this.believesActive = this.isOutputRunning;
  }

  private activate() {
    if (this.believesActive) return;
    this.category = this.wantedCategory;
    if (this.isInCall) throw new Error('[InsufficientPriority] Failed to activate audio session');
    this.holdsAudio = this.believesActive = true;
  }

  private deactivate() {
    if (!this.believesActive) return;
    this.holdsAudio = false;
    if (this.isOutputRunning) throw new Error('[IsBusy] Failed to activate audio session');
    this.believesActive = false;
  }
}
