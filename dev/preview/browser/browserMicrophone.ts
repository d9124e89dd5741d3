import type { Microphone } from '@dev/fakes/audio/simulatedMicrophone'

const M4A_MIME_TYPE = 'audio/mp4'

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize)
  analyser.getFloatTimeDomainData(samples)
  // The square root of the peak approximates perceived loudness.
  return Math.min(1, Math.sqrt(Math.max(0, ...samples)))
}

export const browserMicrophone: Microphone = {
  startCapture: async () => {
    const stream = await navigator.mediaDevices.getUserMedia({
      audio: { channelCount: 1 },
    })
    const context = new AudioContext()
    const analyser = context.createAnalyser()
    context.createMediaStreamSource(stream).connect(analyser)

    // Firefox cannot write MP4, and uses its default container instead.
    const mimeType = MediaRecorder.isTypeSupported(M4A_MIME_TYPE)
      ? M4A_MIME_TYPE
      : undefined
    const recorder = new MediaRecorder(stream, { mimeType })
    const recordedBlob = new Promise<Blob>((resolve) => {
      recorder.addEventListener('dataavailable', ({ data }) => resolve(data))
    })
    recorder.start()

    return {
      getLevel: () => measureLevel(analyser),
      stopCapture: async () => {
        recorder.stop()
        const blob = await recordedBlob
        for (const track of stream.getTracks()) track.stop()
        await context.close()
        return new Uint8Array(await blob.arrayBuffer())
      },
    }
  },
}
