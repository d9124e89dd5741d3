import { readFileSync } from 'node:fs'
import path from 'node:path'
import { createSpdxCredit } from './createSpdxCredit'
import type { Credit } from './Credit'

const AUDIO_SOURCE_DIRECTORY =
  'node_modules/react-native-audio-api/common/cpp/audioapi'
const META_NOTICE = 'Copyright (c) Meta Platforms, Inc. and affiliates'
const ANDROID_NOTICE = 'Copyright The Android Open Source Project'

const FFMPEG_NOTICE = `Copyright (c) the FFmpeg developers

Sayline uses libavcodec, libavformat, libavutil and libswresample from the FFmpeg
project, as shared libraries, under the LGPL version 2.1 or later. Their source
is at https://ffmpeg.org/download.html. They are built by react-native-audio-api,
which explains how to relink them:
https://github.com/software-mansion/react-native-audio-api.`

/** Reads the license in the first block comment of a vendored source file. */
function readHeaderCredit(
  name: string,
  license: string,
  sourcePath: string
): Credit {
  const source = readFileSync(
    path.join(AUDIO_SOURCE_DIRECTORY, sourcePath),
    'utf8'
  )
  const comment = /\/\*(.*?)\*\//s.exec(source)?.[1]
  if (!comment?.includes('Copyright')) {
    throw new Error(`No copyright notice in the first comment of ${sourcePath}`)
  }
  return { name, license, text: comment.replace(/^ \*/gm, '') }
}

/** Compiled or linked into the app by react-native-audio-api. */
const AUDIO_CREDITS = [
  createSpdxCredit('FFmpeg', 'LGPL-2.1-or-later', FFMPEG_NOTICE),
  createSpdxCredit(
    'Ogg, Vorbis, Opus and opusfile',
    'BSD-3-Clause',
    'Copyright (c) Xiph.Org Foundation, Skype Limited and contributors'
  ),
  createSpdxCredit(
    'concurrentqueue',
    'BSD-2-Clause',
    'Copyright (c) 2013-2020, Cameron Desrochers'
  ),
  createSpdxCredit('miniaudio', 'Unlicense', 'By David Reid.'),
  createSpdxCredit('Oboe', 'Apache-2.0', ANDROID_NOTICE),
  createSpdxCredit(
    'r8brain-free-src',
    'MIT',
    'Copyright (c) 2013-2025 Aleksey Vaneev. FFT functions: copyright (c) 1996-2001 Takuya Ooura'
  ),
  readHeaderCredit('cpp-base64', 'Zlib', 'libs/base64/base64.h'),
  readHeaderCredit('PFFFT', 'FFTPACK', 'libs/pffft/pffft.c'),
  readHeaderCredit('WebKit Web Audio', 'BSD-2-Clause', 'dsp/VectorMath.cpp'),
]

/** Linked by React Native and the Android build, outside npm. */
const PLATFORM_CREDITS = [
  createSpdxCredit(
    'AndroidX and Material Components',
    'Apache-2.0',
    ANDROID_NOTICE
  ),
  createSpdxCredit('Boost', 'BSL-1.0', 'Copyright the Boost authors'),
  createSpdxCredit(
    'double-conversion',
    'BSD-3-Clause',
    'Copyright the V8 project authors'
  ),
  createSpdxCredit('fast_float', 'MIT', 'Copyright (c) The fast_float authors'),
  createSpdxCredit(
    'fmt',
    'MIT',
    'Copyright (c) Victor Zverovich and {fmt} contributors'
  ),
  createSpdxCredit('Folly, fbjni and SoLoader', 'Apache-2.0', META_NOTICE),
  createSpdxCredit('glog', 'BSD-3-Clause', 'Copyright (c) Google Inc.'),
  createSpdxCredit('Hermes, Yoga and Fresco', 'MIT', META_NOTICE),
  createSpdxCredit(
    'Kotlin and kotlinx.coroutines',
    'Apache-2.0',
    'Copyright JetBrains s.r.o. and contributors'
  ),
  createSpdxCredit('OkHttp and Okio', 'Apache-2.0', 'Copyright Square, Inc.'),
]

export const NATIVE_CREDITS = [...AUDIO_CREDITS, ...PLATFORM_CREDITS]
