#!/usr/bin/env bash
# Draws the clips in this folder. They are committed, so only changing them needs ffmpeg 5.
set -euo pipefail
cd "$(dirname "$0")"

draw() { ffmpeg -loglevel error -y "$@"; }
picture=(-f lavfi -i testsrc=size=96x64:rate=10:duration=2)
sound=(-f lavfi -i sine=frequency=440:duration=2)
small=(-pix_fmt yuv420p -crf 38 -b:a 12k)
location=(-metadata location=+48.8577+002.2950/)

# As Android records: held upright, so stored on its side with a rotation.
draw "${picture[@]}" "${sound[@]}" "${small[@]}" -c:v libx264 -c:a aac level.mp4
draw -i level.mp4 -c copy -metadata:s:v rotate=90 "${location[@]}" -movflags faststart android.mp4
rm level.mp4

# As an iPhone records: HEVC, with the location in a tag and again in a track of its own.
printf '1\n00:00:00,000 --> 00:00:02,000\n+48.8577+002.2950/\n' |
  draw "${picture[@]}" "${sound[@]}" -f srt -i - "${small[@]}" -c:v libx265 -tag:v hvc1 \
    -x265-params log-level=none:info=0 -c:a aac -c:s mov_text -movflags use_metadata_tags \
    -metadata com.apple.quicktime.location.ISO6709=+48.8577+002.2950/ iphone.mov

draw "${picture[@]}" "${sound[@]}" "${small[@]}" -c:v libvpx-vp9 -c:a libopus "${location[@]}" browser.webm
draw "${picture[@]}" -c:v mpeg4 -q:v 31 old-codec.mp4

draw "${sound[@]}" -c:a aac -b:a 12k "${location[@]}" -f mp4 voice.m4a
# A browser records to a stream, so its file states no duration.
draw "${sound[@]}" -c:a libopus -b:a 12k -live 1 voice.webm
