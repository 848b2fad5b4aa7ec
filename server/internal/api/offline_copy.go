package api

import (
	"context"
	"encoding/json"
	"strings"

	"hereabouts/server/internal/catalog"
	"hereabouts/server/internal/deflate"
	"hereabouts/server/internal/geo"
	"hereabouts/server/internal/model"
	"hereabouts/server/internal/parallel"
)

const (
	offlineDaysAhead = 7
	// An edit rebuilds one shard. More shards make that faster and the compressed copy larger.
	offlineShardCount        = 64
	maxConcurrentShardBuilds = 2
	offlineSuffix            = "]}" // The JSON after the last shard.
)

// offlineCopy is an encoded OfflineListings, with the fragments that the day's next copy can reuse.
type offlineCopy struct {
	revision int
	today    model.Date
	prefix   deflate.Fragment // The JSON before the first shard.
	shards   [offlineShardCount]compressedShard
	body     *cachedJSON
}

// compressedShard is an encoded OfflineShard. The zero value stands for a shard without venues.
type compressedShard struct {
	version  catalog.ShardVersion
	fragment *deflate.Fragment
}

// buildOfflineCopy reads and compresses only the shards that differ from those of previous.
func (s *Server) buildOfflineCopy(
	ctx context.Context, snapshot *catalog.Snapshot, today model.Date, previous *offlineCopy,
) (built *offlineCopy, err error) {
	if previous.today != today {
		if previous, err = newEmptyOfflineCopy(today); err != nil {
			return nil, err
		}
	}
	built = &offlineCopy{revision: snapshot.Revision, today: today, prefix: previous.prefix}
	shards := snapshot.ListShards(offlineShardCount)
	err = parallel.ForEach(shards, maxConcurrentShardBuilds, func(index int, shard catalog.Shard) (err error) {
		if previous.shards[index].version == shard.Version {
			built.shards[index] = previous.shards[index]
		} else if !shard.IsEmpty() {
			built.shards[index], err = s.compressShard(ctx, shard, today)
		}
		return err
	})
	if err != nil {
		return nil, err
	}
	built.body = newCachedJSON(built.listFragments()...)
	return built, nil
}

func newEmptyOfflineCopy(today model.Date) (*offlineCopy, error) {
	listings := OfflineListings{
		Dates: listOfflineDates(today), Coverage: convertEach(geo.ListCoverageBoxes(), toBox), Shards: []OfflineShard{},
	}
	encoded, err := json.Marshal(listings)
	prefix := strings.TrimSuffix(string(encoded), offlineSuffix) // Shards is the last member.
	return &offlineCopy{today: today, prefix: deflate.Default.CompressText(prefix)}, err
}

func (s *Server) compressShard(ctx context.Context, shard catalog.Shard, today model.Date) (compressedShard, error) {
	content, err := s.readOfflineShard(ctx, shard, today)
	if err != nil {
		return compressedShard{}, err
	}
	fragment, err := deflate.Default.CompressJSON(content)
	return compressedShard{version: shard.Version, fragment: &fragment}, err
}

func (built *offlineCopy) listFragments() []deflate.Fragment {
	fragments, comma := []deflate.Fragment{built.prefix}, deflate.Default.CompressText(",")
	for _, shard := range built.shards {
		if shard.fragment == nil {
			continue
		}
		if len(fragments) > 1 {
			fragments = append(fragments, comma)
		}
		fragments = append(fragments, *shard.fragment)
	}
	return append(fragments, deflate.Default.CompressText(offlineSuffix))
}

func listOfflineDates(today model.Date) (dates []model.Date) {
	for dayIndex := range offlineDaysAhead + 1 {
		dates = append(dates, today.AddDays(dayIndex))
	}
	return dates
}

func toBox(box geo.Box) Box {
	return Box{South: box.South, North: box.North, West: box.West, East: box.East}
}
