const MAX_NGRAM_LENGTH = 3;
const BUCKET_BITS = 17;
const BUCKET_COUNT = 2 ** BUCKET_BITS;
/** A signature has 2 ** 5 bits. */
const SIGNATURE_INDEX_BITS = 5;
/** 2 ** 32 divided by the golden ratio, as in Fibonacci hashing. */
const HASH_MULTIPLIER = 0x9e3779b1;

export interface NgramIndex {
  /**
   * Calls `visit` with the index of every text that contains `query`, in
   * ascending order. There are false positives, which the caller must reject.
   */
  forEachCandidate(query: string, visit: (textIndex: number) => void): void;
}

/** Hashes `length` code units of `text`, from `start`, to `bitCount` bits. */
function hashNgram(
  text: string,
  start: number,
  length: number,
  bitCount: number,
): number {
  let hash = length;
  for (let index = start; index < start + length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), HASH_MULTIPLIER);
  }
  return hash >>> (32 - bitCount);
}

/** A Bloom filter of bigrams: a text has every bit that a substring of it has. */
function computeSignature(text: string): number {
  let signature = 0;
  for (let start = 0; start + 2 <= text.length; start++) {
    signature |= 1 << hashNgram(text, start, 2, SIGNATURE_INDEX_BITS);
  }
  return signature;
}

/** Calls `visit` once for each text and each bucket that holds an n-gram of it. */
function forEachPosting(
  texts: readonly string[],
  visit: (bucket: number, textIndex: number) => void,
): void {
  const lastTextIndexes = new Int32Array(BUCKET_COUNT).fill(-1);
  texts.forEach((text, textIndex) => {
    for (let length = 1; length <= MAX_NGRAM_LENGTH; length++) {
      for (let start = 0; start + length <= text.length; start++) {
        const bucket = hashNgram(text, start, length, BUCKET_BITS);
        if (lastTextIndexes[bucket] !== textIndex) {
          lastTextIndexes[bucket] = textIndex;
          visit(bucket, textIndex);
        }
      }
    }
  });
}

/** An inverted index from hashed n-grams to `texts`, in three typed arrays. */
export function buildNgramIndex(texts: readonly string[]): NgramIndex {
  // The postings of a bucket run from offsets[bucket] to offsets[bucket + 1].
  const offsets = new Int32Array(BUCKET_COUNT + 1);
  forEachPosting(texts, bucket => offsets[bucket + 1]++);
  for (let bucket = 0; bucket < BUCKET_COUNT; bucket++) {
    offsets[bucket + 1] += offsets[bucket];
  }
  const postings = new Int32Array(offsets[BUCKET_COUNT]);
  const writeOffsets = offsets.slice();
  forEachPosting(texts, (bucket, textIndex) => {
    postings[writeOffsets[bucket]++] = textIndex;
  });
  const signatures = Int32Array.from(texts, computeSignature);

  const countPostings = (bucket: number): number =>
    offsets[bucket + 1] - offsets[bucket];

  function findSmallestBucket(query: string): number {
    const length = Math.min(query.length, MAX_NGRAM_LENGTH);
    let smallest = hashNgram(query, 0, length, BUCKET_BITS);
    for (let start = 1; start + length <= query.length; start++) {
      const bucket = hashNgram(query, start, length, BUCKET_BITS);
      if (countPostings(bucket) < countPostings(smallest)) {
        smallest = bucket;
      }
    }
    return smallest;
  }

  return {
    forEachCandidate(query, visit) {
      const signature = computeSignature(query);
      const bucket = findSmallestBucket(query);
      for (
        let offset = offsets[bucket];
        offset < offsets[bucket + 1];
        offset++
      ) {
        const textIndex = postings[offset];
        if ((signatures[textIndex] & signature) === signature) {
          visit(textIndex);
        }
      }
    },
  };
}
