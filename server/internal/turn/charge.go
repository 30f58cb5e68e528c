package turn

const (
	speechResolutionMs = 100
	minimumChargeSec   = 1
)

// Charge is the price of one turn.
type Charge struct {
	TotalSec int
	// SynthesisSurchargeSec is the part of TotalSec that is kept only for delivered audio.
	SynthesisSurchargeSec int
}

// CalculateCharge returns the price of request. The client's SpeechMs is trusted only within
// Limits.MaxFreeSilenceMs of the recording's own duration.
func CalculateCharge(request Request) Charge {
	durationMs := int(request.Recording.Duration.Milliseconds())
	speechMs := min(max(request.SpeechMs, durationMs-Limits.MaxFreeSilenceMs), durationMs)
	speechMs -= speechMs % speechResolutionMs

	textChargeSec := calculateChargeSec(speechMs, request.Source.RateFactorPercent)
	if !request.needsSynthesis() {
		return Charge{TotalSec: textChargeSec}
	}
	totalSec := calculateChargeSec(speechMs, request.Source.RateFactorPercent+Limits.SynthesisSurchargePercent)
	return Charge{TotalSec: totalSec, SynthesisSurchargeSec: totalSec - textChargeSec}
}

// calculateChargeSec rounds up in integers: in floating point, ceil(50 * 1.1) is 56.
func calculateChargeSec(speechMs, ratePercent int) int {
	const divisor = 1000 * 100
	return max((speechMs*ratePercent+divisor-1)/divisor, minimumChargeSec)
}
