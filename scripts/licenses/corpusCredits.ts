import { createSpdxCredit } from './createSpdxCredit'
import type { Credit } from './Credit'

const MODIFICATION_NOTICE =
  'Sayline contains word statistics derived from a selection of this text.'

/** These licenses accept a link in place of their text. */
const LICENSE_URLS: Record<string, string> = {
  'CC-BY-2.0-FR': 'https://creativecommons.org/licenses/by/2.0/fr/',
  'CC-BY-3.0': 'https://creativecommons.org/licenses/by/3.0/',
  'CC-BY-4.0': 'https://creativecommons.org/licenses/by/4.0/',
}

const CORPORA = [
  {
    name: 'Crowdsourced AAC messages',
    license: 'CC-BY-4.0',
    authors: 'Keith Vertanen and Per Ola Kristensson',
    source: 'aactext.org/imagine',
  },
  {
    name: 'Action-Based Conversations Dataset',
    license: 'MIT',
    authors:
      'Derek Chen, Howard Chen and others. Copyright (c) 2021 ASAPP Research',
    source: 'github.com/asappresearch/abcd',
  },
  {
    name: 'Banking77',
    license: 'CC-BY-4.0',
    authors: 'Casanueva, Temcinas, Gerz, Henderson and Vulić (PolyAI)',
    source: 'github.com/PolyAI-LDN/task-specific-datasets',
  },
  {
    name: 'CaSiNo',
    license: 'CC-BY-4.0',
    authors: 'Chawla, Ramirez, Clever, Lucas, May and Gratch',
    source: 'github.com/kushalchawla/CaSiNo',
  },
  {
    name: 'CLINC150',
    license: 'CC-BY-3.0',
    authors: 'Larson, Mahendran and others',
    source: 'github.com/clinc/oos-eval',
  },
  {
    name: 'Harper Valley',
    license: 'CC-BY-4.0',
    authors: 'Wu, Nafziger, Scodary and Maas',
    source: 'github.com/cricketclub/gridspace-stanford-harper-valley',
  },
  {
    name: 'MTS-Dialog',
    license: 'CC-BY-4.0',
    authors: 'Ben Abacha, Yim and others',
    source: 'github.com/abachaa/MTS-Dialog',
  },
  {
    name: 'NatCS',
    license: 'CDLA-Permissive-2.0',
    authors:
      'Gung, Moeng, Rose, Gupta, Zhang and Mansour. Copyright Amazon.com, Inc. or its affiliates',
    source: 'github.com/amazon-science/dstc11-track2-intent-induction',
  },
  {
    name: 'PriMock57',
    license: 'CC-BY-4.0',
    authors: 'Papadopoulos Korfiatis, Moramarco, Sarac and Savkov (Babylon)',
    source: 'github.com/babylonhealth/primock57',
  },
  {
    name: 'Self-dialogue Corpus',
    license: 'BSD-3-Clause',
    authors:
      'Fainberg, Krause, Dobre, Damonte, Kahembwe, Duma, Webber and Fancellu. Copyright (c) 2017',
    source: 'github.com/jfainberg/self_dialogue_corpus',
  },
  {
    name: 'STAR',
    license: 'MIT',
    authors:
      'Mosig, Mehri and Kober. Copyright (c) 2020 Rasa Technologies GmbH',
    source: 'github.com/RasaHQ/STAR',
  },
  {
    name: 'Taskmaster-1',
    license: 'CC-BY-4.0',
    authors:
      'Byrne, Krishnamoorthi, Sankar, Neelakantan, Dubey, Kim and Cedilnik (Google)',
    source: 'github.com/google-research-datasets/Taskmaster',
  },
  {
    name: 'Tatoeba',
    license: 'CC-BY-2.0-FR',
    authors: 'the contributors of tatoeba.org, packaged by Helsinki-NLP',
    source: 'github.com/Helsinki-NLP/Tatoeba-Challenge',
  },
]

/** The corpora that the prediction model is trained on. */
export const CORPUS_CREDITS = CORPORA.map(
  ({ name, license, authors, source }): Credit => {
    const notice = `By ${authors}.\n\nhttps://${source}\n\n${MODIFICATION_NOTICE}`
    const licenseUrl = LICENSE_URLS[license]
    return licenseUrl
      ? { name, license, text: `${notice}\n\nLicence: ${licenseUrl}` }
      : createSpdxCredit(name, license, notice)
  }
)
