package audio

import (
	"bytes"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/abema/go-mp4"
)

const (
	// Both limits bound the parser's work. A minute of AAC needs a moov box of about 12 kB.
	maxTopLevelBoxCount = 64
	maxMetadataBytes    = 512 << 10

	samplesPerAACFrame = 1024
)

var (
	// AAC-LC, HE-AAC and HE-AAC v2: the object types with 1024 core samples per frame.
	aacObjectTypes   = []byte{2, 5, 29}
	aacSampleRatesHz = []int{96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350}

	errNotAAC = errors.New("audio is an MP4 file that does not consist of one AAC track")
)

// measureMP4 counts the AAC frames. It ignores the duration and timescale fields, because a
// client can understate them without changing what the provider decodes.
func measureMP4(data []byte) (time.Duration, error) {
	mediaByteCount, err := scanTopLevelBoxes(data)
	if err != nil {
		return 0, err
	}
	frameSizes, streamDescription, err := extractTrack(data)
	if err != nil {
		return 0, err
	}
	sampleRateHz, err := readAACSampleRateHz(streamDescription)
	if err != nil {
		return 0, err
	}
	if frameByteCount := sumFrameSizes(frameSizes); frameByteCount > mediaByteCount {
		return 0, fmt.Errorf("audio is truncated: its frames need %d bytes and its mdat box has %d", frameByteCount, mediaByteCount)
	}
	return calculateDuration(int(frameSizes.SampleCount)*samplesPerAACFrame, sampleRateHz), nil
}

// scanTopLevelBoxes checks that the file is complete and returns the size of its media data.
func scanTopLevelBoxes(data []byte) (mediaByteCount uint64, err error) {
	payloadSizes := map[mp4.BoxType]uint64{}
	for boxCount := 0; len(data) > 0; boxCount++ {
		if boxCount == maxTopLevelBoxCount {
			return 0, fmt.Errorf("audio has more than %d top-level MP4 boxes", maxTopLevelBoxCount)
		}
		box, err := mp4.ReadBoxInfo(bytes.NewReader(data))
		if err != nil || box.Size < box.HeaderSize || box.Size > uint64(len(data)) {
			return 0, errors.New("audio is truncated: its last MP4 box is incomplete")
		}
		payloadSizes[box.Type] += box.Size - box.HeaderSize
		data = data[box.Size:]
	}
	switch {
	case payloadSizes[mp4.BoxTypeMoov()] == 0:
		return 0, errors.New("audio is truncated: the MP4 file has no moov box")
	case payloadSizes[mp4.BoxTypeMoof()] > 0:
		return 0, errors.New("audio is a fragmented MP4 file, which is not supported")
	case payloadSizes[mp4.BoxTypeFtyp()]+payloadSizes[mp4.BoxTypeMoov()]+payloadSizes[mp4.BoxTypeKeys()] > maxMetadataBytes:
		return 0, fmt.Errorf("audio has more than %d bytes of MP4 metadata", maxMetadataBytes)
	}
	return payloadSizes[mp4.BoxTypeMdat()], nil
}

func extractTrack(data []byte) (*mp4.Stsz, *mp4.Esds, error) {
	sampleTable := mp4.BoxPath{mp4.BoxTypeMoov(), mp4.BoxTypeTrak(), mp4.BoxTypeMdia(), mp4.BoxTypeMinf(), mp4.BoxTypeStbl()}
	boxes, err := mp4.ExtractBoxesWithPayload(bytes.NewReader(data), nil, []mp4.BoxPath{
		slices.Concat(sampleTable, mp4.BoxPath{mp4.BoxTypeStsz()}),
		slices.Concat(sampleTable, mp4.BoxPath{mp4.BoxTypeStsd(), mp4.BoxTypeMp4a(), mp4.BoxTypeEsds()}),
	})
	if err != nil {
		return nil, nil, errors.New("audio has a malformed MP4 moov box")
	}
	var frameSizes *mp4.Stsz
	var streamDescription *mp4.Esds
	for _, box := range boxes {
		switch payload := box.Payload.(type) {
		case *mp4.Stsz:
			frameSizes = payload
		case *mp4.Esds:
			streamDescription = payload
		}
	}
	if len(boxes) != 2 || frameSizes == nil || streamDescription == nil {
		return nil, nil, errNotAAC
	}
	return frameSizes, streamDescription, nil
}

// readAACSampleRateHz reads the AudioSpecificConfig of ISO/IEC 14496-3, which starts with 5 bits
// of object type and 4 bits of sample rate index.
func readAACSampleRateHz(streamDescription *mp4.Esds) (int, error) {
	for _, descriptor := range streamDescription.Descriptors {
		if descriptor.Tag != mp4.DecSpecificInfoTag || len(descriptor.Data) < 2 {
			continue
		}
		objectType := descriptor.Data[0] >> 3
		rateIndex := int((descriptor.Data[0]&0b111)<<1 | descriptor.Data[1]>>7)
		if slices.Contains(aacObjectTypes, objectType) && rateIndex < len(aacSampleRatesHz) {
			return aacSampleRatesHz[rateIndex], nil
		}
	}
	return 0, errNotAAC
}

// sumFrameSizes handles both forms of stsz: one size for all frames, or one entry per frame.
func sumFrameSizes(frameSizes *mp4.Stsz) uint64 {
	byteCount := uint64(frameSizes.SampleSize) * uint64(frameSizes.SampleCount)
	for _, size := range frameSizes.EntrySize {
		byteCount += uint64(size)
	}
	return byteCount
}
