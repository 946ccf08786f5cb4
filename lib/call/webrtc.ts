// biome-ignore lint/correctness/useReactNativePlatformComponents: it is called on Android alone
import { PermissionsAndroid, Platform } from "react-native"
import { requestRecordingPermissionsAsync } from "expo-audio"
import { Camera } from "expo-camera"
import InCallManager from "react-native-incall-manager"
import {
  mediaDevices,
  RTCPeerConnection as NativeConnection,
  type MediaStreamTrack as NativeTrack,
} from "react-native-webrtc"

/** What a call needs of the platform, in the browser's types, which react-native-webrtc follows. */
export interface WebRtc {
  capture(constraints: MediaStreamConstraints): Promise<MediaStream>
  /** Stops a captured track and frees its device. */
  release(track: MediaStreamTrack): void
  connect(configuration: RTCConfiguration): RTCPeerConnection
  /** Null where the system chooses the output. `start` returns what ends the call's audio mode. */
  audioRoute: { start(): () => void; setLoudspeaker(on: boolean): void } | null
  /** Reports the microphone's level from 0 to 1, and returns what stops it. Null where it cannot. */
  meter: ((stream: MediaStream, report: (level: number) => void) => () => void) | null
}

export const webRtc: WebRtc = {
  async capture(constraints) {
    const audio = constraints.audio && (await requestRecordingPermissionsAsync()).granted
    const video =
      constraints.video &&
      (await Camera.requestCameraPermissionsAsync()).granted &&
      constraints.video
    if (audio && Platform.OS === "android" && Platform.Version >= 31) {
      // Without it, the call ignores Bluetooth earphones.
      await PermissionsAndroid.request("android.permission.BLUETOOTH_CONNECT")
    }
    return mediaDevices.getUserMedia({ audio, video } as never) as Promise<never>
  },
  release(track) {
    const native = track as unknown as NativeTrack
    native.stop()
    native.release()
  },
  connect: (configuration) => new NativeConnection(configuration as never) as never,
  audioRoute: {
    start() {
      InCallManager.start({ media: "video" })
      return () => InCallManager.stop()
    },
    // Null is a video call's own route: earphones if there are any, otherwise the loudspeaker.
    setLoudspeaker: (on) => InCallManager.setForceSpeakerphoneOn((on ? null : false) as boolean),
  },
  meter: null,
}
