import json
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from druzy.identification.evaluation.manifest import ManifestError, read_manifest
from druzy.identification.evaluation.metrics import LabelledPrediction, calculate_metrics
from druzy.identification.inference.model import MODEL_DIRECTORY, load_model


class Command(BaseCommand):
    help = "Runs the identification model on one split of a manifest and prints metrics as JSON."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("manifest", type=Path, help="CSV file with path, label and split")
        parser.add_argument("--split", required=True)
        parser.add_argument("--model-directory", type=Path, default=MODEL_DIRECTORY)

    def handle(self, *args: Any, **options: Any) -> None:
        try:
            model = load_model(options["model_directory"])
            results = [
                LabelledPrediction(
                    photo.label, model.predict_labels([model.embed_image(photo.load_image())])
                )
                for photo in read_manifest(options["manifest"], options["split"])
            ]
        except (ManifestError, OSError) as error:
            raise CommandError(error) from error
        report = {
            "model_version": model.version,
            "label_count": len(model.labels),
            **calculate_metrics(results),
        }
        self.stdout.write(json.dumps(report, indent=2))
