FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY cmd cmd
COPY internal internal
RUN CGO_ENABLED=0 go build -tags nomsgpack -trimpath -ldflags="-s -w" -o /hereabouts ./cmd/hereabouts

# The base image supplies CA certificates, an unprivileged user and /tmp.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /hereabouts /hereabouts
ENV HTTP_ADDR=:8080
EXPOSE 8080
ENTRYPOINT ["/hereabouts"]
CMD ["serve"]
