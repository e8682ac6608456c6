from django.db import migrations, models


class Migration(migrations.Migration):

    initial = True

    dependencies = [
    ]

    operations = [
        migrations.CreateModel(
            name='StarterContentRecord',
            fields=[
                ('row_id', models.UUIDField(primary_key=True, serialize=False)),
                ('row_updated_at', models.DateTimeField()),
                ('entry_checksum', models.CharField(max_length=64)),
            ],
        ),
    ]
