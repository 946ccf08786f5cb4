import type { WebRtc } from "./webrtc"

const METER_INTERVAL = 100

export const webRtc: WebRtc = {
  capture: async (constraints) => navigator.mediaDevices.getUserMedia(constraints),
  release: (track) => track.stop(),
  connect: (configuration) => new RTCPeerConnection(configuration),
  audioRoute: null,
  meter(stream, report) {
    const context = new AudioContext()
    const analyser = context.createAnalyser()
    context.createMediaStreamSource(stream).connect(analyser)
    const samples = new Float32Array(analyser.fftSize)
    const timer = setInterval(() => {
      analyser.getFloatTimeDomainData(samples)
      report(Math.min(1, Math.sqrt(Math.max(0, ...samples))))
    }, METER_INTERVAL)
    return () => {
      clearInterval(timer)
      context.close()
    }
  },
}
