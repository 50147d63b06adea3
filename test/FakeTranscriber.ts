/** A transcriber that the test drives: `hear` reports words, and `finalTranscript` is what `stop` resolves with. */
export class FakeTranscriber {
  sourceLabel = 'Audio stays on your phone';
  availability = 'available';
  availabilityAfterRequest = 'available';
  finalTranscript = '';
  listener = null;
  recognizeText = jest.fn(async () => []);

  async getSpeechAvailability() {
    return this.availability;
  }

  async requestSpeechPermission() {
    this.availability = this.availabilityAfterRequest;
    return this.availability;
  }

  async startListening(listener) {
    this.listener = listener;
    const cancel = () => (this.listener = null);
    return {
      cancel,
      stop: async () => {
        cancel();
        return this.finalTranscript;
      },
    };
  }

  hear(transcript) {
    this.finalTranscript = transcript;
    this.listener.onTranscript(transcript);
  }
}
