import { Phone } from './phone';

/** Android as the patched react-native-audio-api 0.13.6 and our native module show it. */
export class AndroidPhone extends Phone {
  /** False before Android 12. */
  announcesCalls = true;
  private isAwaitingFocus = false;

  nativeModule = {
    requestAudioFocus: () => {
      if (this.isInCall) return false;
      this.holdsAudio = true;
      this.isAwaitingFocus = false;
      return true;
    },
    abandonAudioFocus: () => {
      this.holdsAudio = this.isAwaitingFocus = false;
    },
    isInCall: () => this.isInCall,
    addListener: this.listen,
  };

  /** Some internet calls take the focus for good, as a music app does. */
  startCall({ keepsFocus = false } = {}) {
    this.setInCall(true);
    if (keepsFocus) this.startOtherApp();
    else this.startAlarm();
  }

  endCall({ unreported = false } = {}) {
    if (unreported) this.announcesCalls = this.isAwaitingFocus = false;
    this.setInCall(false);
    this.endAlarm();
  }

  startAlarm() {
    if (!this.holdsAudio) return;
    this.holdsAudio = false;
    this.isAwaitingFocus = true;
    this.events.emit('onFocusLent');
  }

  endAlarm() {
    if (!this.isAwaitingFocus) return;
    this.holdsAudio = true;
    this.isAwaitingFocus = false;
    this.events.emit('onFocusReturned');
  }

  /** No event follows when that app has finished. */
  startOtherApp() {
    if (!this.holdsAudio && !this.isAwaitingFocus) return;
    this.holdsAudio = this.isAwaitingFocus = false;
    this.events.emit('onFocusLost');
  }

  /** Before Android 8, the focus "returns" after a duck that was never passed on. */
  chime() {
    if (this.holdsAudio) this.events.emit('onFocusReturned');
  }

  plugIn() {
    this.events.emit('onOutputConnected');
  }

  unplug() {
    this.events.emit('onOutputDisconnected');
  }

  /** The media session turns the one button into play or pause by the state that it was given. */
  pressHeadsetButton() {
    this.press(this.card?.isPlaying ? 'pause' : 'play');
  }

  /** Either the notification or the app itself. */
  swipeAway() {
    if (this.card) this.deliver('dismissed');
  }

  protected showCard({ title, artist, artwork, state }) {
    this.card = {
      ...this.card,
      ...(title !== undefined && { title, artist }),
      ...(state && { isPlaying: state === 'playing' }),
      // A bare string would be fetched as a URL, which a bundled picture's name is not.
      ...(artwork?.uri && { artwork: artwork.uri }),
    };
  }

  protected hideCard() {
    this.card = null;
    this.controls.clear();
  }

  private setInCall(isInCall) {
    this.isInCall = isInCall;
    if (this.announcesCalls) this.events.emit('onCallChanged');
  }
}
