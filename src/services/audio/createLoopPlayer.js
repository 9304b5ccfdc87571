import { encodeWav } from '../../lib/audio/encodeWav';
import { createTaskQueue } from '../../lib/createTaskQueue';
import { createId } from '../../storage/createId';
import { writeAllBytes } from '../files/fileBytes';

/**
 * Loops generated audio from a file in `directory` of the cache. `onPlayingChange(isPlaying)` also
 * reports an interruption, and `onPosition(positionSeconds)` each status while it plays.
 */
export function createLoopPlayer({
  session,
  cacheFiles,
  directory,
  onPlayingChange,
  onPosition,
  onError,
}) {
  const enqueue = createTaskQueue();
  let activeRequest = null;
  let player = null;
  let volume = 1;

  function releasePlayer() {
    player?.release();
    player = null;
  }

  function stop() {
    activeRequest = null;
    releasePlayer();
    onPlayingChange(false);
  }

  function handleFailure(request, error) {
    if (request !== activeRequest) return;
    stop();
    onError(error);
  }

  function handleStatus(request, { isPlaying, positionSeconds, errorMessage }) {
    if (errorMessage) handleFailure(request, new Error(errorMessage));
    if (request !== activeRequest) return;
    request.hasStarted ||= isPlaying;
    // A player reports "not playing" for a moment after the call to play.
    if (request.hasStarted) onPlayingChange(isPlaying);
    if (isPlaying) onPosition?.(positionSeconds);
  }

  async function loadAndPlay(request) {
    if (request !== activeRequest) return;
    await cacheFiles.deleteDirectory(directory);
    // Players cache by address, so each sound has a new name.
    const relativePath = `${directory}/${createId()}.wav`;
    await writeAllBytes(cacheFiles, relativePath, encodeWav(request.renderSound()));

    const loaded = await session.loadPlayer({
      uri: await cacheFiles.getUri(relativePath),
      isLooping: true,
      onStatus: (status) => handleStatus(request, status),
    });
    if (request !== activeRequest) {
      loaded.player.release();
      return;
    }
    player = loaded.player;
    player.setVolume(volume);
    player.play();
  }

  /** Replaces the current sound with the result of `renderSound()`. It never rejects. */
  async function play(renderSound) {
    const request = { renderSound, hasStarted: false };
    activeRequest = request;
    releasePlayer();
    onPlayingChange(true);
    try {
      await session.preparePlayback();
      await enqueue(() => loadAndPlay(request));
    } catch (error) {
      handleFailure(request, error);
    }
  }

  function setVolume(newVolume) {
    volume = newVolume;
    player?.setVolume(volume);
  }

  return { play, stop, setVolume };
}
