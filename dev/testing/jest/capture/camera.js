const { createPermissionHook } = require('expo');
const { Component, createElement } = require('react');

const { writeCacheFile } = require('../../media/captureFiles');

const grantPermission = async () => ({ granted: true });
const mockRequestPermission = jest.fn(grantPermission);
const usePermissions = createPermissionHook({
  getMethod: grantPermission,
  requestMethod: mockRequestPermission,
});

class CameraView extends Component {
  componentDidMount() {
    setTimeout(() => this.props.onCameraReady());
  }

  async takePictureAsync() {
    return {
      uri: writeCacheFile('jpg', await require('../../media/capturePhotos').buildTwoColorJpeg()),
    };
  }

  recordAsync() {
    return new Promise((resolve) => {
      this.resolveRecording = resolve;
    });
  }

  stopRecording() {
    this.resolveRecording({ uri: writeCacheFile('mov', 'recorded video') });
  }

  render() {
    return createElement('CameraView', { ...this.props, testID: 'camera-view' });
  }
}

module.exports = {
  CameraView,
  mockRequestPermission,
  useCameraPermissions: usePermissions,
  useMicrophonePermissions: usePermissions,
};
