import { requestRecordingPermissionsAsync } from "expo-audio"
import { Camera } from "expo-camera"
import { mediaDevices } from "react-native-webrtc"

const { openRoom } = jest.requireActual("./room")

test.each([
  [true, true, { step: "ready", camera: true }],
  [true, false, { step: "ready", camera: false }],
  [false, true, { step: "no_microphone", camera: false }],
])("on a phone with microphone %s and camera %s allowed", async (microphone, camera, expected) => {
  const running = new Set()
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: microphone })
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: camera })
  mediaDevices.getUserMedia.mockImplementation(async (wanted) => {
    const [audio, video] = ["audio", "video"].map((kind) =>
      wanted[kind] && running.add(kind) ? [{ stop() {}, release: () => running.delete(kind) }] : [],
    )
    return {
      getAudioTracks: () => audio,
      getVideoTracks: () => video,
      getTracks: () => [...audio, ...video],
    }
  })

  const room = openRoom({ id: "lesson", room_id: "room" }, "learner")
  await room.checkDevices()
  expect(room.state.getState()).toMatchObject(expected)
  room.close()
  expect(running.size).toBe(0)
})
