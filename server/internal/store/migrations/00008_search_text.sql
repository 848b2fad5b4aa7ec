-- +goose Up

-- Take the lock that store.EditCatalog takes first, or the updates could deadlock with a running replica's edit.
SELECT FROM catalog_version FOR UPDATE;

-- Gives the words of model.SplitName, with "the" kept, each after one space. The inner translate
-- handles the characters that normalize or unaccent would turn into a space or a letter. The two
-- ranges are symbols that [:punct:] omits in the C locale.
CREATE OR REPLACE FUNCTION to_search_text(original text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(
    ' ' || replace(
        translate(lower(unaccent('unaccent', normalize(translate(original, '©®´', '  '), NFKD))), '''`', ''),
        '&', ' and '),
    '[[:punct:][:space:]\u00a1-\u00bf\u2000-\u2bff]+', ' ', 'g');

-- An update recomputes the generated columns. The result can differ only for text outside ASCII.
UPDATE venues SET name = name WHERE name || other_names::text ~ '[^[:ascii:]]';
UPDATE events SET title = title WHERE title ~ '[^[:ascii:]]';

-- Every search reads a GIN index's whole list of pending entries, which takes 10 ms after an import of
-- a few thousand rows. An automatic ANALYZE merges the list, so run one after any 500 changed rows.
ALTER TABLE venues SET (autovacuum_analyze_threshold = 500, autovacuum_analyze_scale_factor = 0);
ALTER TABLE events SET (autovacuum_analyze_threshold = 500, autovacuum_analyze_scale_factor = 0);
