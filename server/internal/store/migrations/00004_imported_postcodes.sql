-- +goose Up

-- Postcodes from import-postcodes. They take precedence over the table embedded in the binary.
CREATE TABLE imported_postcodes (
    code text COLLATE "C" PRIMARY KEY,
    lat  double precision NOT NULL,
    lon  double precision NOT NULL
);
