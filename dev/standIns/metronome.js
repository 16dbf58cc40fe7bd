const CLICK_HZ = 1000;
const CLICK_SECONDS = 0.03;

function oneBeat(audio, beatsPerMinute) {
  const {sampleRate} = audio;
  const beat = audio.createBuffer(1, Math.round((sampleRate * 60) / beatsPerMinute), sampleRate);
  const click = Float32Array.from({length: sampleRate * CLICK_SECONDS}, (_, sample) =>
    Math.sin((2 * Math.PI * CLICK_HZ * sample) / sampleRate),
  );
  beat.copyToChannel(click, 0);
  return beat;
}

export function createPreviewMetronome() {
  let audio = null;

  function stop() {
    audio?.close();
    audio = null;
  }

  function start(beatsPerMinute) {
    stop();
    audio = new AudioContext();
    const source = new AudioBufferSourceNode(audio, {buffer: oneBeat(audio, beatsPerMinute), loop: true});
    source.connect(audio.destination);
    source.start();
  }

  return {start, stop};
}
